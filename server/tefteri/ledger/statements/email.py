"""Emails a contact its statement, or a reminder of its overdue documents."""

from collections.abc import Sequence

from tefteri.companies.email import send_company_email
from tefteri.companies.models import Membership
from tefteri.contacts.models import Contact
from tefteri.core.errors import DomainError
from tefteri.core.formatting import format_date, format_money, join_details
from tefteri.ledger.models import LedgerEntry, Side
from tefteri.ledger.selectors import get_open_totals, get_overdue_entries
from tefteri.ledger.statements.files import describe_entry, describe_period, render_statement_pdf
from tefteri.ledger.statements.selectors import Statement, get_statement

GREETING = "Γεια σας,"
MAX_LISTED_ENTRIES = 50


def send_statement(
    statement: Statement, *, membership: Membership, recipient: str, message: str, bank_accounts: Sequence[str]
) -> None:
    balance = format_money(abs(statement.closing_cents))
    period = describe_period(statement).lower()
    direction = " υπέρ σας" if statement.closing_cents < 0 else ""
    send_company_email(
        membership=membership,
        recipient=recipient,
        subject="Καρτέλα κινήσεων",
        paragraphs=[
            message or GREETING,
            f"Σας στέλνουμε την καρτέλα σας ({period}). Το υπόλοιπο είναι {balance}{direction}.",
        ],
        attachment=render_statement_pdf(statement, company=membership.company, bank_accounts=bank_accounts),
        action="statement.emailed",
        resource_id=statement.contact.id,
    )


def send_reminder(
    *, contact: Contact, membership: Membership, recipient: str, message: str, bank_accounts: Sequence[str]
) -> None:
    """List the overdue entries, and attach the statement since the oldest of them."""
    overdue_entries = get_overdue_entries(company_id=contact.company_id, side=Side.RECEIVABLE).filter(contact=contact)
    entries = list(overdue_entries.select_related("payment").order_by("due_date", "created_at"))
    totals = get_open_totals(company_id=contact.company_id, side=Side.RECEIVABLE, contact_id=contact.id)
    # Unallocated payments and credits may already cover what is overdue.
    if not entries or totals.total_cents <= 0:
        raise DomainError(code="nothing_overdue", message=f"Contact {contact.id} owes nothing that is overdue.")

    entry_lines = [_format_overdue_entry(entry) for entry in entries[:MAX_LISTED_ENTRIES]]
    if len(entries) > MAX_LISTED_ENTRIES:
        entry_lines.append(f"• και {len(entries) - MAX_LISTED_ENTRIES} ακόμη")
    statement = get_statement(contact=contact, date_from=min(entry.date for entry in entries))
    send_company_email(
        membership=membership,
        recipient=recipient,
        subject="Υπενθύμιση πληρωμής",
        paragraphs=[
            message or GREETING,
            "Σας υπενθυμίζουμε ότι έχει περάσει η ημερομηνία πληρωμής για τα εξής:",
            "\n".join(entry_lines),
            f"Ληξιπρόθεσμο ποσό: {format_money(totals.overdue_cents)}\n"
            f"Συνολικό υπόλοιπο: {format_money(totals.total_cents)}",
            "\n".join(["Μπορείτε να πληρώσετε με κατάθεση:", *bank_accounts]) if bank_accounts else "",
            "Αν έχετε ήδη πληρώσει, αγνοήστε αυτό το μήνυμα. Επισυνάπτουμε την καρτέλα σας.",
        ],
        attachment=render_statement_pdf(statement, company=membership.company, bank_accounts=bank_accounts),
        action="reminder.emailed",
        resource_id=contact.id,
    )


def _format_overdue_entry(entry: LedgerEntry) -> str:
    name = join_details(describe_entry(entry), entry.label, separator=" ")
    return f"• {name}, λήξη {format_date(entry.due_date)}: {format_money(entry.open_cents)}"
