"""Payment methods, units and the codes of delivery and receiving notes."""

from dataclasses import dataclass
from enum import StrEnum


class PaymentMethod(StrEnum):
    CASH = "cash"
    CARD = "card"
    CREDIT = "credit"
    BANK = "bank"
    CHEQUE = "cheque"
    IRIS = "iris"


PAYMENT_METHOD_LABELS: dict[PaymentMethod, str] = {
    PaymentMethod.CASH: "Μετρητά",
    PaymentMethod.CARD: "Κάρτα",
    PaymentMethod.CREDIT: "Επί πιστώσει",
    PaymentMethod.BANK: "Τραπεζική κατάθεση",
    PaymentMethod.CHEQUE: "Επιταγή",
    PaymentMethod.IRIS: "IRIS",
}


@dataclass(frozen=True, slots=True)
class MeasurementUnit:
    label: str
    symbol: str
    symbol_en: str


DEFAULT_UNIT = 1
OTHER_UNIT = 7

MEASUREMENT_UNITS: dict[int, MeasurementUnit] = {
    1: MeasurementUnit("Τεμάχια", "τεμ.", "pcs"),
    2: MeasurementUnit("Κιλά", "kg", "kg"),
    3: MeasurementUnit("Λίτρα", "lt", "l"),
    4: MeasurementUnit("Μέτρα", "μ.", "m"),
    5: MeasurementUnit("Τετραγωνικά μέτρα", "τ.μ.", "m²"),
    6: MeasurementUnit("Κυβικά μέτρα", "κ.μ.", "m³"),
    7: MeasurementUnit("Άλλη μονάδα", "μον.", "units"),
}


class GoodsMovement(StrEnum):
    """What a delivery note does to the company's stock."""

    OUTBOUND = "outbound"
    """From the warehouse into transit, and out of the company on delivery."""
    TRANSFER = "transfer"
    """From the warehouse into transit, and into another warehouse on delivery."""
    NONE = "none"
    """The goods are not the company's stock, or enter it through a purchase or a receiving note."""


@dataclass(frozen=True, slots=True)
class MovementPurpose:
    label: str
    goods_movement: GoodsMovement = GoodsMovement.OUTBOUND


SALE_PURPOSE = 1
RETURN_PURPOSE = 5
INTERNAL_TRANSFER_PURPOSE = 8
OTHER_MOVEMENT_PURPOSE = 19

# AADE no longer accepts codes 6 and 15 to 18.
MOVEMENT_PURPOSES: dict[int, MovementPurpose] = {
    1: MovementPurpose("Πώληση"),
    2: MovementPurpose("Πώληση για λογαριασμό τρίτων", GoodsMovement.NONE),
    3: MovementPurpose("Δειγματισμός"),
    4: MovementPurpose("Έκθεση"),
    5: MovementPurpose("Επιστροφή"),
    7: MovementPurpose("Επεξεργασία ή συναρμολόγηση"),
    8: MovementPurpose("Ενδοδιακίνηση", GoodsMovement.TRANSFER),
    9: MovementPurpose("Αγορά", GoodsMovement.NONE),
    10: MovementPurpose("Εφοδιασμός πλοίων και αεροσκαφών"),
    11: MovementPurpose("Δωρεάν διάθεση"),
    12: MovementPurpose("Εγγύηση"),
    13: MovementPurpose("Χρησιδανεισμός"),
    14: MovementPurpose("Αποθήκευση σε τρίτους"),
    19: MovementPurpose("Λοιπές διακινήσεις"),
    20: MovementPurpose("Μεταφορές και ταχυμεταφορές", GoodsMovement.NONE),
}

DEFAULT_TRANSPORT_TYPE = 2
NO_VEHICLE_TRANSPORT_TYPE = 7

TRANSPORT_TYPES: dict[int, str] = {
    1: "Φορτηγό δημόσιας χρήσης",
    2: "Φορτηγό ιδιωτικής χρήσης",
    3: "Πλοίο",
    4: "Τρένο",
    5: "Αεροπλάνο",
    6: "Άλλο μέσο (π.χ. δίκυκλο)",
    7: "Χωρίς μεταφορικό μέσο",
}

QUANTITY_CHECK_RECEIVING_PURPOSE = 5
"""Accepted only on type 10.1."""
OTHER_RECEIVING_PURPOSE = 7

RECEIVING_PURPOSES: dict[int, str] = {
    1: "Μη υπόχρεος έκδοσης",
    2: "Άρνηση ή παράλειψη έκδοσης",
    3: "Ενδοκοινοτική απόκτηση",
    4: "Απόκτηση από τρίτη χώρα",
    5: "Ποσοτικός έλεγχος",
    6: "Μη παράδοση ή μερική παράδοση",
    7: "Λοιπές περιπτώσεις",
}
