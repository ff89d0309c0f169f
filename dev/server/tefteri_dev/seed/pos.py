"""A week of shifts at the demo grocery's counter. Today's shift is still open."""

from datetime import datetime, timedelta
from decimal import Decimal
from functools import partial
from itertools import count
from random import Random
from uuid import uuid4

import time_machine
from django.utils import timezone

from tefteri.catalog.models import Product, ProductKind, ProductUnit
from tefteri.companies.models import Role
from tefteri.documents.content import LineContent
from tefteri.pos.models import Receipt, ReceiptType
from tefteri.pos.selectors.shifts import summarize_shift
from tefteri.pos.services import shifts
from tefteri.pos.services.card_sales import prepare_card_sale
from tefteri.pos.services.operations import run_operation
from tefteri.pos.services.registers import set_up_register
from tefteri.pos.services.returns import prepare_return
from tefteri.pos.services.sales import Basket, create_cash_sale
from tefteri_dev.seed.company import Demo
from tefteri_dev.seed.documents import transmit_all

DAY_COUNT = 7
SALES_PER_SHIFT = 6
SALE_INTERVAL = timedelta(minutes=23)
SHIFT_LENGTH = SALE_INTERVAL * (SALES_PER_SHIFT + 1)
OPENING_FLOAT_CENTS = 5000
LOW_STOCK_CODE_PREFIX = "A-15"


def seed_pos(demo: Demo) -> None:
    now = timezone.now()
    with time_machine.travel(now - timedelta(days=DAY_COUNT)):
        seeder = _PosSeeder(demo)
    for days_ago in reversed(range(DAY_COUNT)):
        seeder.seed_shift(now - timedelta(days=days_ago) - SHIFT_LENGTH, is_closed=days_ago > 0)
    seeder.return_first_line_of_last_sale()
    transmit_all(demo.company)


class _PosSeeder:
    def __init__(self, demo: Demo) -> None:
        self.company = demo.company
        self.user = demo.memberships[Role.CASHIER].user
        self.register = set_up_register(company=self.company, secret=uuid4().hex, device_name="Tablet πάγκου")
        goods = Product.objects.filter(company=self.company, kind=ProductKind.GOODS, retail_price_cents__lt=2000)
        self.products = list(goods.exclude(code__startswith=LOW_STOCK_CODE_PREFIX).order_by("code"))
        self.random = Random(6)
        self.numbers = count(1)

    def seed_shift(self, opened_at: datetime, *, is_closed: bool) -> None:
        with time_machine.travel(opened_at) as clock:
            shift = shifts.open_shift(
                company=self.company,
                user=self.user,
                register_id=self.register.id,
                opening_float_cents=OPENING_FLOAT_CENTS,
            )
            for _ in range(SALES_PER_SHIFT):
                clock.shift(SALE_INTERVAL)
                self.sell_basket()
                transmit_all(self.company)
            shifts.add_cash_movement(shift=shift, user=self.user, movement_id=None, amount_cents=-450, note="Καφέδες")
            if is_closed:
                counted_cents = summarize_shift(shift).expected_cash_cents + self.random.choice([0, 0, -20, 10])
                shifts.close_shift(shift=shift, user=self.user, counted_cash_cents=counted_cents)

    def build_line(self, product: Product) -> LineContent:
        is_weighed = product.unit == ProductUnit.KILOGRAM
        quantity = Decimal(self.random.randrange(200, 900, 5)) / 1000 if is_weighed else self.random.choice([1, 1, 2])
        return LineContent(
            product_id=product.id, quantity=Decimal(quantity), unit_price_cents=product.retail_price_cents
        )

    def sell_basket(self) -> None:
        lines = [self.build_line(product) for product in self.random.sample(self.products, self.random.randint(1, 4))]
        basket = Basket(id=uuid4(), document_type=ReceiptType.GOODS, lines=lines)
        if self.random.random() < 0.6:
            create_cash_sale(
                company=self.company,
                user=self.user,
                register_id=self.register.id,
                basket=basket,
                number=next(self.numbers),
                sold_at=timezone.now(),
                is_offline=False,
            )
        else:
            prepare = partial(
                prepare_card_sale,
                user=self.user,
                basket=basket,
                method="card",
                amount_cents=basket.gross_cents,
                approval_code=str(self.random.randint(100_000, 999_999)),
            )
            run_operation(company=self.company, register_id=self.register.id, operation_id=basket.id, prepare=prepare)

    def return_first_line_of_last_sale(self) -> None:
        receipt = Receipt.objects.filter(register=self.register).latest("sold_at")
        line = receipt.document.lines.all()[0]
        return_id = uuid4()
        prepare = partial(
            prepare_return,
            user=self.user,
            return_id=return_id,
            receipt_id=receipt.id,
            quantities={line.id: line.quantity},
            goods_returned=True,
            refund_method="cash",
            approval_code="",
        )
        run_operation(company=self.company, register_id=self.register.id, operation_id=return_id, prepare=prepare)
