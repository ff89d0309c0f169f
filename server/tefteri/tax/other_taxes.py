"""Withholdings, fees, the digital transaction fee, other taxes and deductions, by AADE's codes."""

from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum


class TaxKind(StrEnum):
    WITHHOLDING = "withholding"
    FEE = "fee"
    STAMP = "stamp"
    DIGITAL_FEE = "digital_fee"
    OTHER = "other"
    DEDUCTION = "deduction"


@dataclass(frozen=True, slots=True)
class OtherTaxCode:
    """The amount is typed by the user if the code has neither a rate nor a unit amount."""

    label: str
    rate_percent: Decimal | None = None
    unit_amount_cents: int | None = None


TAX_KIND_LABELS: dict[TaxKind, str] = {
    TaxKind.WITHHOLDING: "Παρακράτηση φόρου",
    TaxKind.FEE: "Τέλη",
    TaxKind.STAMP: "Χαρτόσημο",
    TaxKind.DIGITAL_FEE: "Ψηφιακό τέλος συναλλαγής",
    TaxKind.OTHER: "Λοιποί φόροι",
    TaxKind.DEDUCTION: "Κρατήσεις",
}

SUBTRACTED_TAX_KINDS = frozenset({TaxKind.WITHHOLDING, TaxKind.DEDUCTION})

_WITHHOLDING_CODES = {
    1: OtherTaxCode("Τόκοι 15%", Decimal("15")),
    2: OtherTaxCode("Δικαιώματα 20%", Decimal("20")),
    3: OtherTaxCode("Αμοιβές συμβουλών διοίκησης 20%", Decimal("20")),
    4: OtherTaxCode("Τεχνικά έργα 3%", Decimal("3")),
    5: OtherTaxCode("Υγρά καύσιμα και προϊόντα καπνοβιομηχανίας 1%", Decimal("1")),
    6: OtherTaxCode("Λοιπά αγαθά 4%", Decimal("4")),
    7: OtherTaxCode("Παροχή υπηρεσιών 8%", Decimal("8")),
    8: OtherTaxCode("Προκαταβλητέος φόρος μηχανικών, μελέτες και σχέδια 4%", Decimal("4")),
    9: OtherTaxCode("Προκαταβλητέος φόρος μηχανικών, λοιπά έργα 10%", Decimal("10")),
    10: OtherTaxCode("Προκαταβλητέος φόρος δικηγόρων 15%", Decimal("15")),
    11: OtherTaxCode("Φόρος μισθωτών υπηρεσιών"),
    12: OtherTaxCode("Φόρος μισθωτών, αξιωματικοί εμπορικού ναυτικού 15%", Decimal("15")),
    13: OtherTaxCode("Φόρος μισθωτών, κατώτερο πλήρωμα εμπορικού ναυτικού 10%", Decimal("10")),
    14: OtherTaxCode("Ειδική εισφορά αλληλεγγύης"),
    15: OtherTaxCode("Αποζημίωση λόγω διακοπής σχέσης εργασίας"),
    16: OtherTaxCode("Συναλλαγές αλλοδαπής (Σ.Α.Δ.Φ.)"),
    17: OtherTaxCode("Λοιπές παρακρατήσεις φόρου"),
    18: OtherTaxCode("Μερίσματα 5%", Decimal("5")),
}

_FEE_CODES = {
    1: OtherTaxCode("Μηνιαίος λογαριασμός έως 50 € 12%", Decimal("12")),
    2: OtherTaxCode("Μηνιαίος λογαριασμός 50,01 έως 100 € 15%", Decimal("15")),
    3: OtherTaxCode("Μηνιαίος λογαριασμός 100,01 έως 150 € 18%", Decimal("18")),
    4: OtherTaxCode("Μηνιαίος λογαριασμός άνω των 150 € 20%", Decimal("20")),
    5: OtherTaxCode("Τέλος καρτοκινητής 12%", Decimal("12")),
    6: OtherTaxCode("Τέλος συνδρομητικής τηλεόρασης 10%", Decimal("10")),
    7: OtherTaxCode("Τέλος συνδρομητών σταθερής τηλεφωνίας 5%", Decimal("5")),
    8: OtherTaxCode("Περιβαλλοντικό τέλος πλαστικής σακούλας 0,07 €", unit_amount_cents=7),
    9: OtherTaxCode("Εισφορά δακοκτονίας 2%", Decimal("2")),
    10: OtherTaxCode("Λοιπά τέλη"),
    11: OtherTaxCode("Τέλη Λοιπών Φόρων"),
    12: OtherTaxCode("Εισφορά δακοκτονίας"),
    13: OtherTaxCode("Μηνιαίος λογαριασμός κάθε σύνδεσης 10%", Decimal("10")),
    14: OtherTaxCode("Τέλος καρτοκινητής 10%", Decimal("10")),
    15: OtherTaxCode("Τέλος κινητής για ηλικίες 15 έως 29 ετών 0%", Decimal("0")),
    16: OtherTaxCode("Εισφορά προστασίας περιβάλλοντος πλαστικών προϊόντων 0,04 €", unit_amount_cents=4),
    17: OtherTaxCode("Τέλος ανακύκλωσης 0,08 €", unit_amount_cents=8),
    18: OtherTaxCode("Τέλος διαμονής παρεπιδημούντων"),
    19: OtherTaxCode("Τέλος ακαθάριστων εσόδων εστιατορίων"),
    20: OtherTaxCode("Τέλος ακαθάριστων εσόδων κέντρων διασκέδασης"),
    21: OtherTaxCode("Τέλος ακαθάριστων εσόδων καζίνο"),
    22: OtherTaxCode("Λοιπά τέλη επί των ακαθάριστων εσόδων"),
}

# The digital transaction fee replaced stamp duty and kept its codes.
_STAMP_DUTY_CODES = {
    1: OtherTaxCode("Συντελεστής 1,2%", Decimal("1.2")),
    2: OtherTaxCode("Συντελεστής 2,4%", Decimal("2.4")),
    3: OtherTaxCode("Συντελεστής 3,6%", Decimal("3.6")),
    4: OtherTaxCode("Λοιπές περιπτώσεις"),
}

# AADE no longer accepts codes 1 and 2.
_OTHER_CODES = {
    3: OtherTaxCode("Ασφάλιστρα κλάδου ζωής 4%", Decimal("4")),
    4: OtherTaxCode("Ασφάλιστρα λοιπών κλάδων 15%", Decimal("15")),
    5: OtherTaxCode("Απαλλασσόμενα φόρου ασφαλίστρων 0%", Decimal("0")),
    6: OtherTaxCode("Ξενοδοχεία 1-2 αστέρων 0,50 €", unit_amount_cents=50),
    7: OtherTaxCode("Ξενοδοχεία 3 αστέρων 1,50 €", unit_amount_cents=150),
    8: OtherTaxCode("Ξενοδοχεία 4 αστέρων 3,00 €", unit_amount_cents=300),
    9: OtherTaxCode("Ξενοδοχεία 4 αστέρων 4,00 €", unit_amount_cents=400),
    10: OtherTaxCode("Ενοικιαζόμενα δωμάτια και διαμερίσματα 0,50 €", unit_amount_cents=50),
    11: OtherTaxCode("Ειδικός φόρος τηλεοπτικών διαφημίσεων 5%", Decimal("5")),
    12: OtherTaxCode("Φόρος πολυτελείας, εισαγόμενα είδη 10%", Decimal("10")),
    13: OtherTaxCode("Φόρος πολυτελείας, εγχώρια είδη 10%", Decimal("10")),
    14: OtherTaxCode("Δικαίωμα Δημοσίου στα εισιτήρια καζίνο 80%", Decimal("80")),
    15: OtherTaxCode("Ασφάλιστρα κλάδου πυρός 20%", Decimal("20")),
    16: OtherTaxCode("Λοιποί Τελωνειακοί Δασμοί-Φόροι"),
    17: OtherTaxCode("Λοιποί Φόροι"),
    18: OtherTaxCode("Επιβαρύνσεις Λοιπών Φόρων"),
    19: OtherTaxCode("ΕΦΚ"),
    20: OtherTaxCode("Ξενοδοχεία 1-2 αστέρων 1,50 €", unit_amount_cents=150),
    21: OtherTaxCode("Ξενοδοχεία 3 αστέρων 3,00 €", unit_amount_cents=300),
    22: OtherTaxCode("Ξενοδοχεία 4 αστέρων 7,00 €", unit_amount_cents=700),
    23: OtherTaxCode("Ξενοδοχεία 5 αστέρων 10,00 €", unit_amount_cents=1000),
    24: OtherTaxCode("Ενοικιαζόμενα δωμάτια και διαμερίσματα 1,50 €", unit_amount_cents=150),
    25: OtherTaxCode("Βραχυχρόνια μίσθωση 1,50 €", unit_amount_cents=150),
    26: OtherTaxCode("Βραχυχρόνια μίσθωση, μονοκατοικίες άνω των 80 τ.μ. 10,00 €", unit_amount_cents=1000),
    27: OtherTaxCode("Τουριστικές επαύλεις (βίλες) 10,00 €", unit_amount_cents=1000),
    28: OtherTaxCode("Βραχυχρόνια μίσθωση 0,50 €", unit_amount_cents=50),
    29: OtherTaxCode("Βραχυχρόνια μίσθωση, μονοκατοικίες άνω των 80 τ.μ. 4,00 €", unit_amount_cents=400),
    30: OtherTaxCode("Τουριστικές επαύλεις (βίλες) 4,00 €", unit_amount_cents=400),
}

OTHER_TAX_CODES: dict[TaxKind, dict[int, OtherTaxCode]] = {
    TaxKind.WITHHOLDING: _WITHHOLDING_CODES,
    TaxKind.FEE: _FEE_CODES,
    TaxKind.STAMP: _STAMP_DUTY_CODES,
    TaxKind.DIGITAL_FEE: _STAMP_DUTY_CODES,
    TaxKind.OTHER: _OTHER_CODES,
    TaxKind.DEDUCTION: {},
}
