"""Queries about the present state."""

from decimal import Decimal

from tefteri.assistant.answers import Answer, Link
from tefteri.assistant.facts import Fact, Facts, build_money_fact
from tefteri.assistant.parsing.parser import ParsedQuestion
from tefteri.catalog.models import Product
from tefteri.companies.models import Membership
from tefteri.contacts.models import Contact
from tefteri.core.formatting import format_decimal, format_money, join_details
from tefteri.delivery.models import OPEN_STATUSES
from tefteri.delivery.selectors import get_assigned_notes, get_delivery_status, get_recipient_name
from tefteri.documents.models import Transmission
from tefteri.inventory.selectors import get_product_stock_levels
from tefteri.ledger.models import Side
from tefteri.ledger.selectors import get_open_totals
from tefteri.reports.selectors.balances import get_largest_debtors
from tefteri.reports.selectors.transmissions import count_unsettled_transmissions
from tefteri.reports.units import get_unit_name

DEFAULT_LIST_SIZE = 5
MAX_LISTED_DELIVERY_COUNT = 10


def answer_contact_balance(membership: Membership, question: ParsedQuestion) -> Answer:
    assert question.contact is not None
    contact = Contact.objects.get(company=membership.company, id=question.contact.id)
    balance = format_money(abs(contact.balance_cents))
    if contact.balance_cents == 0:
        label, summary = "Υπόλοιπο", f"{contact.name}: το υπόλοιπο είναι {balance}, δεν υπάρχει οφειλή."
    elif contact.balance_cents > 0:
        label, summary = "Σας οφείλει", f"{contact.name}: σας οφείλει {balance}."
    else:
        label, summary = "Οφείλετε", f"{contact.name}: οφείλετε {balance}."
    figures = [build_money_fact(label, abs(contact.balance_cents))]
    side = Side.RECEIVABLE if contact.balance_cents > 0 else Side.PAYABLE
    overdue_cents = get_open_totals(company_id=contact.company_id, side=side, contact_id=contact.id).overdue_cents
    if contact.balance_cents and overdue_cents:
        figures.append(build_money_fact("Ληξιπρόθεσμα", overdue_cents))
    facts = Facts(contact.name, summary, figures, [balance], [contact.name])
    return Answer(facts, Link("Καρτέλα", f"/contacts/{contact.id}/statement"))


def answer_stock_level(membership: Membership, question: ParsedQuestion) -> Answer:
    assert question.product is not None
    product = Product.objects.get(company=membership.company, id=question.product.id)
    subject, link = join_details(product.name, product.code), Link("Καρτέλα είδους", f"/products/{product.id}")
    if not product.track_stock:
        return Answer(Facts(subject, f"Για το είδος {product.name} δεν παρακολουθείτε απόθεμα.", []), link)

    unit_name = get_unit_name(product.unit, product.unit_name)
    levels = list(get_product_stock_levels(product_id=product.id))
    total = f"{format_decimal(sum((level.quantity for level in levels), Decimal(0)))} {unit_name}"
    figures = [Fact(level.warehouse.name, f"{format_decimal(level.quantity)} {unit_name}") for level in levels]
    if len(levels) != 1:
        figures.append(Fact("Σύνολο", total))
    if transit_quantity := sum((level.transit_quantity for level in levels), Decimal(0)):
        figures.append(Fact("Επιπλέον σε διακίνηση", f"{format_decimal(transit_quantity)} {unit_name}"))
    names = [product.name, product.code, *(level.warehouse.name for level in levels)]
    summary = f"Το είδος {product.name} έχει απόθεμα {total.removesuffix('.')}."
    return Answer(Facts(subject, summary, figures, [total], names), link)


def answer_receivables(membership: Membership, question: ParsedQuestion) -> Answer:
    subject, link = "Απαιτήσεις έως σήμερα", Link("Ενηλικίωση υπολοίπων", "/reports/aging")
    debtors = get_largest_debtors(company=membership.company, limit=question.limit or DEFAULT_LIST_SIZE)
    if not debtors:
        return Answer(Facts(subject, "Κανένας πελάτης δεν σας οφείλει.", []), link)

    totals = get_open_totals(company_id=membership.company_id, side=Side.RECEIVABLE)
    total, overdue = (
        build_money_fact("Σύνολο", totals.total_cents),
        build_money_fact("Ληξιπρόθεσμα", totals.overdue_cents),
    )
    debtor_facts = [build_money_fact(name, open_cents) for name, open_cents in debtors]
    overdue_text = f", από τα οποία {overdue.value} είναι ληξιπρόθεσμα" if totals.overdue_cents else ""
    summary = (
        f"Οι πελάτες σάς οφείλουν συνολικά {total.value}{overdue_text}. "
        f"Μεγαλύτερη οφειλή: {debtor_facts[0].label}, {debtor_facts[0].value}."
    )
    names = [name for name, _ in debtors]
    return Answer(Facts(subject, summary, [*debtor_facts, total, overdue], [total.value], names), link)


def answer_pending_transmissions(membership: Membership, question: ParsedQuestion) -> Answer:
    subject, link = "Διαβιβάσεις τώρα", Link("Διαβιβάσεις", "/transmissions")
    if not Transmission.objects.filter(company=membership.company).exists():
        return Answer(Facts(subject, "Δεν έχετε εκδώσει παραστατικά που διαβιβάζονται.", []), link)

    counts = count_unsettled_transmissions(companies=[membership.company])[membership.company_id]
    figures = [Fact("Σε αναμονή", str(counts.pending_count)), Fact("Απορρίφθηκαν", str(counts.failed_count))]
    if counts.pending_count or counts.failed_count:
        summary = f"Διαβιβάσεις στο myDATA: {counts.pending_count} σε αναμονή και {counts.failed_count} με απόρριψη."
    else:
        summary = "Δεν εκκρεμεί καμία διαβίβαση στο myDATA."
    required_values = [fact.value for fact in figures if fact.value != "0"]
    return Answer(Facts(subject, summary, figures, required_values), link)


def answer_own_deliveries(membership: Membership, question: ParsedQuestion) -> Answer:
    subject, link = "Παραδόσεις που σας έχουν ανατεθεί", Link("Παραδόσεις", "/deliveries")
    notes = list(get_assigned_notes(membership))
    if not notes:
        return Answer(Facts(subject, "Δεν σας έχουν ανατεθεί παραδόσεις.", []), link)

    open_notes = [note for note in notes if get_delivery_status(note) in OPEN_STATUSES]
    listed_notes = open_notes[:MAX_LISTED_DELIVERY_COUNT]
    figures = [
        Fact("Προς παράδοση", str(len(open_notes))),
        Fact("Ολοκληρώθηκαν σήμερα", str(len(notes) - len(open_notes))),
        *(Fact(get_recipient_name(note), note.label) for note in listed_notes),
    ]
    summary = "Σας απομένει 1 παράδοση." if len(open_notes) == 1 else f"Σας απομένουν {len(open_notes)} παραδόσεις."
    names = [get_recipient_name(note) for note in listed_notes]
    return Answer(Facts(subject, summary, figures, [str(len(open_notes))], names), link)
