"""Two bank accounts. The main one has a statement that is matched except for its last days."""

from datetime import date, timedelta
from uuid import uuid4

from tefteri.banking.models import BankAccount
from tefteri.banking.services.accounts import create_account
from tefteri.banking.services.imports import import_statement
from tefteri.banking.services.matching import match_movement
from tefteri.banking.services.movements import create_movement, set_movement_ignored
from tefteri.banking.statements.reader import read_statement
from tefteri.core.csv_export import convert_cents, write_csv_rows
from tefteri.core.pdf.blocks import convert_to_capitals
from tefteri.core.time import get_today
from tefteri.ledger.models import EntryKind, LedgerEntry, Payment, PaymentKind, PaymentMethod, Side
from tefteri.ledger.selectors import IS_DEBT, get_open_entries
from tefteri.ledger.services import AllocationData, record_payment
from tefteri_dev.seed.company import Demo

FEE_DESCRIPTION = "ΠΡΟΜΗΘΕΙΑ ΤΗΡΗΣΗΣ ΛΟΓΑΡΙΑΣΜΟΥ"
STATEMENT_HEADER = ("Ημερομηνία", "Περιγραφή", "Ποσό", "Αρ. συναλλαγής")

StatementRow = tuple[date, str, int, str]


def seed_banking(demo: Demo) -> None:
    account = _create_account(demo, "Εθνική Τράπεζα", "GR1601101250000000012300695", 640_000)
    savings = _create_account(demo, "Alpha Bank", "GR9608100010000001234567890", 1_250_000)
    interest = create_movement(
        membership=demo.admin,
        movement_id=uuid4(),
        account=savings,
        date=_get_past_date(10),
        amount_cents=1_562,
        description="Τόκοι εξαμήνου",
    )
    set_movement_ignored(membership=demo.admin, movement=interest, is_ignored=True)

    debts = get_open_entries(company_id=demo.company.id).filter(IS_DEBT, kind=EntryKind.DOCUMENT)
    debts = debts.filter(date__lt=_get_past_date(4)).select_related("contact").order_by("-date", "created_at")
    invoices, purchases = (list(debts.filter(side=side)) for side in (Side.RECEIVABLE, Side.PAYABLE))
    _record_receipt(demo, invoices[-1], PaymentMethod.CASH, allocated_cents=invoices[-1].open_cents // 200 * 100)
    _record_receipt(demo, invoices[0], PaymentMethod.CHEQUE, unallocated_cents=15_000)

    payments = Payment.objects.filter(company=demo.company, method=PaymentMethod.BANK, reversed_at=None)
    payments_by_reference = {f"FT{index:08}": row for index, row in enumerate(payments.order_by("date"), start=1)}
    rows = [_describe_payment(payment, reference) for reference, payment in payments_by_reference.items()]
    rows += [_describe_debt(entry, day_count) for day_count, entry in enumerate([*invoices[1:4], *purchases[:1]])]
    rows += [(_get_past_date(2), "ΚΑΤΑΘΕΣΗ ΜΕΤΡΗΤΩΝ", 85_000, ""), (_get_past_date(3), FEE_DESCRIPTION, -500, "")]
    csv_rows = [(day, description, convert_cents(cents), reference) for day, description, cents, reference in rows]
    statement = read_statement(b"".join(write_csv_rows(header=STATEMENT_HEADER, rows=csv_rows)))
    import_statement(membership=demo.admin, account=account, statement=statement)

    for movement in account.movements.exclude(reference=""):
        payment_ids = [payments_by_reference[movement.reference].id]
        match_movement(membership=demo.admin, movement=movement, payment_ids=payment_ids)


def _get_past_date(day_count: int) -> date:
    return get_today() - timedelta(days=day_count)


def _create_account(demo: Demo, name: str, iban: str, opening_balance_cents: int) -> BankAccount:
    return create_account(
        membership=demo.admin, account_id=uuid4(), name=name, iban=iban, opening_balance_cents=opening_balance_cents
    )


def _record_receipt(
    demo: Demo, invoice: LedgerEntry, method: str, *, allocated_cents: int = 0, unallocated_cents: int = 0
) -> None:
    assert invoice.contact_id is not None
    record_payment(
        membership=demo.admin,
        contact_id=invoice.contact_id,
        kind=PaymentKind.CUSTOMER_RECEIPT,
        method=method,
        amount_cents=allocated_cents + unallocated_cents,
        date=_get_past_date(1),
        allocations=[AllocationData(entry_id=invoice.id, amount_cents=allocated_cents)] if allocated_cents else [],
    )


def _describe_transfer(record: Payment | LedgerEntry, *, is_incoming: bool) -> str:
    if record.contact is None:
        return "ΠΛΗΡΩΜΗ ΛΟΓΑΡΙΑΣΜΩΝ"
    return f"{'ΕΜΒΑΣΜΑ' if is_incoming else 'ΠΡΟΣ'} {convert_to_capitals(record.contact.name).replace('.', '')}"


def _describe_payment(payment: Payment, reference: str) -> StatementRow:
    amount_cents = payment.amount_cents if payment.is_incoming else -payment.amount_cents
    return payment.date, _describe_transfer(payment, is_incoming=payment.is_incoming), amount_cents, reference


def _describe_debt(entry: LedgerEntry, day_count: int) -> StatementRow:
    description = f"{_describe_transfer(entry, is_incoming=entry.open_cents > 0)} {entry.label}"
    return _get_past_date(day_count), description, entry.open_cents, ""
