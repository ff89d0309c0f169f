"""The PDF's fixed text. A foreign counterparty gets Greek and English."""

from dataclasses import dataclass

from tefteri.documents.models import Document
from tefteri.tax.countries import GREECE

# English for every Greek phrase that `Wording.translate` receives. Others, such as official labels, stay Greek.
ENGLISH_PHRASES = {
    "Πελάτης": "Customer",
    "Προμηθευτής": "Supplier",
    "Παραλήπτης": "Recipient",
    "Αποστολέας": "Sender",
    "ΑΦΜ": "VAT No",
    "Ημερομηνία": "Date",
    "Ώρα έκδοσης": "Time",
    "Πληρωμή": "Payment",
    "Λήξη": "Due date",
    "Ισχύει έως": "Valid until",
    "Σχετικό": "Refers to",
    "Δελτία αποστολής": "Delivery notes",
    "Τραπέζι": "Table",
    "Αρ. παραστατικού": "Supplier's No",
    "Αρ. εκτύπωσης": "Printed No",
    "Αυτοτιμολόγηση": "Self-billing",
    "Μετρητά": "Cash",
    "Κάρτα": "Card",
    "Επί πιστώσει": "On credit",
    "Τραπεζική κατάθεση": "Bank transfer",
    "Επιταγή": "Cheque",
    "Μικτή": "Split",
    "Σκοπός": "Purpose",
    "Έναρξη διακίνησης": "Dispatch",
    "Μέσο": "Transport",
    "ΑΦΜ μεταφορέα": "Carrier's VAT No",
    "Τόπος φόρτωσης": "Loading address",
    "Τόπος παράδοσης": "Delivery address",
    "Παράδοση": "Delivered by",
    "Παραλαβή": "Received by",
    "Κωδικός": "Code",
    "Περιγραφή": "Description",
    "Ποσότητα": "Quantity",
    "Μονάδα": "Unit",
    "Τιμή": "Price",
    "Τιμή με ΦΠΑ": "Price incl. VAT",
    "Έκπτωση": "Discount",
    "Αξία με ΦΠΑ": "Incl. VAT",
    "Καθαρή αξία": "Net",
    "ΦΠΑ": "VAT",
    "Ποσό ΦΠΑ": "VAT amount",
    "Σύνολο": "Total",
    "Συνολική ποσότητα": "Total quantity",
    "Πληρωτέο": "Total due",
    "Σύνολο πίστωσης": "Total credit",
    "Παρακράτηση φόρου": "Withholding tax",
    "Τέλη": "Fees",
    "Χαρτόσημο": "Stamp duty",
    "Ψηφιακό τέλος συναλλαγής": "Digital transaction fee",
    "Λοιποί φόροι": "Other taxes",
    "Κρατήσεις": "Deductions",
    "Εκκαθάριση": "Settlement",
    "Υπόλοιπο υπέρ σας": "Balance in your favour",
    "Υπόλοιπο προς πληρωμή": "Balance due",
    "Απαλλαγή ΦΠΑ": "VAT exemption",
    "Παρατηρήσεις": "Notes",
    "Πληρωμές": "Payments",
    "Τραπεζικοί λογαριασμοί": "Bank accounts",
    "Κωδικός αυθεντικοποίησης": "Authentication code",
    "Πάροχος ηλεκτρονικής τιμολόγησης": "E-invoicing provider",
    "Αρ. άδειας": "Licence No",
    "Σελίδα": "Page",
    "Πρόχειρο": "Draft",
    "Πρόχειρο. Δεν έχει εκδοθεί και δεν αποτελεί φορολογικό στοιχείο.": "Draft. Not issued and not a tax document.",
    "Δεν αποτελεί φορολογικό στοιχείο.": "Not a tax document.",
    "Αναμονή ΜΑΡΚ: δεν έχει διαβιβαστεί ακόμη στο myDATA.": "MARK pending: not yet transmitted to myDATA.",
    "Χωρίς ΜΑΡΚ: η διαβίβαση στο myDATA απορρίφθηκε.": "No MARK: rejected by myDATA.",
    "Το παραστατικό έχει ακυρωθεί.": "This document is cancelled.",
    "Ακυρώθηκε με πιστωτικό παραστατικό.": "Cancelled by a credit note.",
    "Αντίστροφη επιβάρυνση": "Reverse charge",
    "Απαλλασσόμενη ενδοκοινοτική παράδοση": "Exempt intra-Community supply",
    "Εξαγωγή": "Export",
    "Καθεστώς περιθωρίου – Ταξιδιωτικά πρακτορεία": "Margin scheme – Travel agents",
    "Καθεστώς περιθωρίου κέρδους": "Margin scheme",
    "Γεια σας,": "Hello,",
}


@dataclass(frozen=True)
class Wording:
    is_bilingual: bool

    def translate(self, greek: str, *, separator: str = " / ") -> str:
        english = ENGLISH_PHRASES.get(greek) if self.is_bilingual else None
        return f"{greek}{separator}{english}" if english else greek


def get_wording(document: Document) -> Wording:
    return Wording(is_bilingual=document.counterparty is not None and document.counterparty["country"] != GREECE)
