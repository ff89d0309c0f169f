"""The 32 myDATA types that a company issues, and five of our own that are not transmitted.

Each group has a prototype, and a row lists only what differs from it.
"""

from dataclasses import replace

from tefteri.tax.document_type import CounterpartyRule, DocumentGroup, DocumentType, Side, StockEffect

_SALES_INVOICES = ("1.1", "1.2", "1.3", "1.4", "1.5", "1.6")
_SERVICE_INVOICES = ("2.1", "2.2", "2.3", "2.4")
_INVOICES = (*_SALES_INVOICES, *_SERVICE_INVOICES, "3.1", "3.2")
_RECEIPTS = ("11.1", "11.2", "11.3", "11.5")

# fmt: off
_SALES_INVOICE = DocumentType(
    code="1.1", name="Τιμολόγιο πώλησης", title="Τιμολόγιο Πώλησης", title_en="Sales Invoice", series_code="ΤΠ",
    group=DocumentGroup.SALES_INVOICE, counterparty=CounterpartyRule.GREEK, credit_type="5.1",
    allows_self_billing=True, allows_shipment=True, stock_effect=StockEffect.DECREASE,
    classification_table="1.1", default_category="category1_1", default_e3_code="E3_561_001",
)
_SERVICE_INVOICE = DocumentType(
    code="2.1", name="Τιμολόγιο υπηρεσιών", title="Τιμολόγιο Παροχής Υπηρεσιών", title_en="Service Invoice",
    series_code="ΤΠΥ", group=DocumentGroup.SERVICE_INVOICE, counterparty=CounterpartyRule.GREEK, credit_type="5.1",
    sends_quantity=False, allows_self_billing=True,
    classification_table="2.1", default_category="category1_3", default_e3_code="E3_561_001",
)
_ACQUISITION_TITLE = DocumentType(
    code="3.1", name="Τίτλος κτήσης", title="Τίτλος Κτήσης", title_en="Acquisition Title", series_code="ΤΚ",
    group=DocumentGroup.ACQUISITION_TITLE, side=Side.EXPENSE, credit_type="5.1", is_outside_vat=True,
    allows_shipment=True, balance_sign=-1, sales_sign=0, purchases_sign=1, stock_effect=StockEffect.INCREASE,
    classification_table="3.1", default_category="category2_3", default_e3_code="E3_585_009",
)
_CREDIT = DocumentType(
    code="5.1", name="Πιστωτικό τιμολόγιο", title="Πιστωτικό Τιμολόγιο", title_en="Credit Note", series_code="ΠΤ",
    group=DocumentGroup.CREDIT, original_types=_INVOICES, requires_original=True, inherits_from_original=True,
    is_credit=True, allows_self_billing=True, allows_shipment=True, balance_sign=-1, sales_sign=-1,
    stock_effect=StockEffect.INCREASE_IF_RETURNED,
    classification_table="5.2", default_category="category1_1", default_e3_code="E3_561_001",
)
_SELF_SUPPLY = DocumentType(
    code="6.1", name="Αυτοπαράδοση", title="Στοιχείο Αυτοπαράδοσης", title_en="Self-supply", series_code="ΑΥΤ",
    group=DocumentGroup.SELF_SUPPLY, counterparty=CounterpartyRule.OPTIONAL, balance_sign=0,
    stock_effect=StockEffect.DECREASE,
    classification_table="6.1", default_category="category1_6", default_e3_code="E3_595",
)
_CONTRACT = DocumentType(
    code="7.1", name="Έσοδο συμβολαίου", title="Συμβόλαιο - Έσοδο", title_en="Contract Income", series_code="ΣΥΜ",
    group=DocumentGroup.SPECIAL_INCOME, credit_type="5.2", sends_quantity=False,
    classification_table="7.1", default_category="category1_3", default_e3_code="E3_561_001",
)
_CARD_RECEIPT = DocumentType(
    code="8.4", name="Είσπραξη POS", title="Απόδειξη Είσπραξης POS", title_en="Card Collection Receipt",
    series_code="ΕΙΣ", group=DocumentGroup.CARD_RECEIPT, counterparty=CounterpartyRule.OPTIONAL, is_outside_vat=True,
    allows_other_taxes=False, sends_quantity=False, balance_sign=-1, sales_sign=0,
    classification_table="8.4", default_category="category1_95",
)
_DELIVERY_NOTE = DocumentType(
    code="9.3", name="Δελτίο αποστολής", title="Δελτίο Αποστολής", title_en="Delivery Note", series_code="ΔΑ",
    group=DocumentGroup.DELIVERY_NOTE, is_cancellable_through_provider=True, has_values=False, is_outside_vat=True,
    has_payment=False, allows_other_taxes=False, allows_shipment=True, requires_shipment=True, balance_sign=0,
    sales_sign=0, stock_effect=StockEffect.BY_MOVEMENT_PURPOSE,
    classification_table="9.3", default_category="category3",
)
_RECEIVING_NOTE = DocumentType(
    code="10.2", name="Δελτίο παραλαβής", title="Δελτίο Ποσοτικής Παραλαβής", title_en="Receiving Note",
    series_code="ΔΠ", group=DocumentGroup.RECEIVING_NOTE, side=Side.EXPENSE, is_cancellable_through_provider=True,
    has_values=False, is_outside_vat=True, has_payment=False, allows_other_taxes=False,
    requires_receiving_purpose=True, balance_sign=0, sales_sign=0, stock_effect=StockEffect.INCREASE,
)
_RECEIPT = DocumentType(
    code="11.1", name="Απόδειξη λιανικής", title="Απόδειξη Λιανικής Πώλησης", title_en="Retail Receipt",
    series_code="ΑΛΠ", group=DocumentGroup.RETAIL, counterparty=CounterpartyRule.OPTIONAL, sends_counterparty=False,
    credit_type="11.4", prices_include_vat=True, allows_shipment=True, stock_effect=StockEffect.DECREASE,
    classification_table="11.1", default_category="category1_1", default_e3_code="E3_561_003",
)
_QUOTE = DocumentType(
    code="quote", name="Προσφορά", title="Προσφορά", title_en="Quotation", series_code="ΠΡ",
    group=DocumentGroup.PRE_SALE, is_transmitted=False, sends_counterparty=False, has_payment=False, balance_sign=0,
    sales_sign=0,
)
_PURCHASE = DocumentType(
    code="purchase", name="Τιμολόγιο αγοράς", title="Τιμολόγιο Αγοράς", title_en="Purchase Invoice", series_code="ΑΓ",
    group=DocumentGroup.PURCHASE, is_transmitted=False, is_recorded=True, side=Side.EXPENSE, sends_counterparty=False,
    credit_type="purchase_credit", balance_sign=-1, sales_sign=0, purchases_sign=1, stock_effect=StockEffect.INCREASE,
    classification_table="purchase", default_category="category2_1", default_e3_code="E3_102_001",
)

_ROWS = (
    _SALES_INVOICE,
    replace(
        _SALES_INVOICE, code="1.2", name="Τιμολόγιο πώλησης ΕΕ", series_code="ΤΠΕ",
        title="Τιμολόγιο Πώλησης - Ενδοκοινοτική Παράδοση", title_en="Sales Invoice - Intra-Community Supply",
        counterparty=CounterpartyRule.EU, default_exemption_code=14, allows_self_billing=False,
        classification_table="1.2", default_e3_code="E3_561_005",
    ),
    replace(
        _SALES_INVOICE, code="1.3", name="Τιμολόγιο εξαγωγής", series_code="ΤΠΧ",
        title="Τιμολόγιο Πώλησης - Παράδοση σε Τρίτη Χώρα", title_en="Export Invoice",
        counterparty=CounterpartyRule.NON_EU, default_exemption_code=8, allows_self_billing=False,
        classification_table="1.3", default_e3_code="E3_561_006",
    ),
    replace(
        _SALES_INVOICE, code="1.4", name="Τιμολόγιο για λογαριασμό τρίτων", series_code="ΤΛΤ",
        title="Τιμολόγιο Πώλησης για Λογαριασμό Τρίτων", title_en="Sales Invoice on Behalf of a Third Party",
        counterparty=CounterpartyRule.ANY, stock_effect=StockEffect.NONE,
        classification_table="1.4", default_category="category1_7", default_e3_code="E3_881_001",
    ),
    replace(
        _SALES_INVOICE, code="1.5", name="Εκκαθάριση πωλήσεων τρίτων", series_code="ΕΚΚ",
        title="Εκκαθάριση και Αμοιβή Πωλήσεων Τρίτων", title_en="Third-party Sales Settlement",
        counterparty=CounterpartyRule.ANY, has_settlement_lines=True, allows_shipment=False,
        stock_effect=StockEffect.NONE, classification_table="1.5", default_category="category1_3",
    ),
    replace(
        _SALES_INVOICE, code="1.6", name="Συμπληρωματικό πώλησης", series_code="ΣΤΠ",
        title="Συμπληρωματικό Τιμολόγιο Πώλησης", title_en="Supplementary Sales Invoice",
        counterparty=CounterpartyRule.ANY, original_types=_SALES_INVOICES, requires_original=True,
        inherits_from_original=True, stock_effect=StockEffect.NONE,
    ),
    _SERVICE_INVOICE,
    replace(
        _SERVICE_INVOICE, code="2.2", name="Τιμολόγιο υπηρεσιών ΕΕ", series_code="ΤΥΕ",
        title="Τιμολόγιο Ενδοκοινοτικής Παροχής Υπηρεσιών", title_en="Intra-Community Service Invoice",
        counterparty=CounterpartyRule.EU, default_exemption_code=4, allows_self_billing=False,
        classification_table="2.2", default_e3_code="E3_561_005",
    ),
    replace(
        _SERVICE_INVOICE, code="2.3", name="Τιμολόγιο υπηρεσιών εκτός ΕΕ", series_code="ΤΥΧ",
        title="Τιμολόγιο Παροχής Υπηρεσιών σε Τρίτη Χώρα",
        counterparty=CounterpartyRule.NON_EU, default_exemption_code=4, allows_self_billing=False,
        classification_table="2.3", default_e3_code="E3_561_006",
    ),
    replace(
        _SERVICE_INVOICE, code="2.4", name="Συμπληρωματικό υπηρεσιών", series_code="ΣΤΥ",
        title="Συμπληρωματικό Τιμολόγιο Παροχής Υπηρεσιών", title_en="Supplementary Service Invoice",
        counterparty=CounterpartyRule.ANY, original_types=_SERVICE_INVOICES, requires_original=True,
        inherits_from_original=True,
    ),
    _ACQUISITION_TITLE,
    replace(
        _ACQUISITION_TITLE, code="3.2", name="Τίτλος κτήσης (άρνηση έκδοσης)", series_code="ΤΚΑ",
        title="Τίτλος Κτήσης - Άρνηση Έκδοσης", counterparty=CounterpartyRule.GREEK,
        classification_table="3.2", default_category="category2_1", default_e3_code="E3_102_001",
    ),
    _CREDIT,
    replace(
        _CREDIT, code="5.2", name="Πιστωτικό έκπτωσης", title="Πιστωτικό Τιμολόγιο - Μη Συσχετιζόμενο",
        series_code="ΠΤΕ", original_types=(*_SALES_INVOICES, *_SERVICE_INVOICES, "7.1"), inherits_from_original=False,
        original_mark_element=None,
    ),
    _SELF_SUPPLY,
    replace(
        _SELF_SUPPLY, code="6.2", name="Ιδιοχρησιμοποίηση", title="Στοιχείο Ιδιοχρησιμοποίησης", series_code="ΙΔΧ",
        title_en="Private Use", stock_effect=StockEffect.NONE, classification_table="6.2",
    ),
    _CONTRACT,
    replace(
        _CONTRACT, code="8.1", name="Έσοδο ενοικίου", title="Ενοίκια - Έσοδο", title_en="Rent Receipt",
        series_code="ΕΝ", credit_type=None, is_outside_vat=True,
        classification_table="8.1", default_category="category1_5", default_e3_code="E3_562",
    ),
    replace(
        _CONTRACT, code="8.2", name="Τέλος ανθεκτικότητας", title="Τέλος Ανθεκτικότητας στην Κλιματική Κρίση",
        title_en="Climate Resilience Fee Receipt", series_code="ΤΑΚ", counterparty=CounterpartyRule.OPTIONAL,
        credit_type=None, is_outside_vat=True, is_tax_only=True, sales_sign=0,
        classification_table="8.2", default_category="category1_95", default_e3_code=None,
    ),
    _CARD_RECEIPT,
    replace(
        _CARD_RECEIPT, code="8.5", name="Επιστροφή POS", title="Απόδειξη Επιστροφής POS", series_code="ΕΠΣ",
        title_en="Card Refund Receipt", balance_sign=1, classification_table="8.5",
    ),
    replace(
        _RECEIPT, code="8.6", name="Παραγγελία εστίασης", title="Δελτίο Παραγγελίας Εστίασης", series_code="ΔΠΕ",
        title_en="Restaurant Order Slip", credit_type=None, has_payment=False, allows_other_taxes=False,
        requires_table_number=True, allows_shipment=False, balance_sign=0, sales_sign=0, stock_effect=StockEffect.NONE,
        classification_table="8.6", default_category="category1_95", default_e3_code=None,
    ),
    replace(
        _DELIVERY_NOTE, code="9.1", name="Συσχετιζόμενο δελτίο αποστολής", title="Δελτίο Αποστολής Συσχετιζόμενο",
        series_code="ΔΑΣ", original_types=(*_SALES_INVOICES, "3.1", "3.2", "9.2", "9.3", "11.1", "11.3", "11.5"),
        requires_original=True, is_cancellable_through_provider=False, classification_table="9.1",
    ),
    replace(
        _DELIVERY_NOTE, code="9.2", name="Συγκεντρωτικό δελτίο αποστολής", title="Συγκεντρωτικό Δελτίο Αποστολής",
        title_en="Consolidated Delivery Note", series_code="ΣΔΑ", counterparty=CounterpartyRule.OPTIONAL,
        is_cancellable_through_provider=False, classification_table="9.2",
    ),
    _DELIVERY_NOTE,
    replace(
        _RECEIVING_NOTE, code="10.1", name="Συσχετιζόμενο δελτίο παραλαβής", series_code="ΔΠΣ",
        title="Δελτίο Ποσοτικής Παραλαβής Συσχετιζόμενο",
        original_types=(*_SALES_INVOICES, "3.1", "3.2", "9.1", "9.2", "9.3"), requires_original=True,
    ),
    _RECEIVING_NOTE,
    _RECEIPT,
    replace(
        _RECEIPT, code="11.2", name="Απόδειξη υπηρεσιών", title="Απόδειξη Παροχής Υπηρεσιών", series_code="ΑΠΥ",
        title_en="Service Receipt", sends_quantity=False, allows_shipment=False, stock_effect=StockEffect.NONE,
        classification_table="11.2", default_category="category1_3",
    ),
    replace(
        _RECEIPT, code="11.3", name="Απλοποιημένο τιμολόγιο", title="Απλοποιημένο Τιμολόγιο", series_code="ΑΤ",
        title_en="Simplified Invoice", max_gross_cents=100_00, allows_shipment=False,
        classification_table="11.3", default_e3_code="E3_561_001",
    ),
    replace(
        _RECEIPT, code="11.4", name="Πιστωτικό λιανικής", title="Πιστωτικό Στοιχείο Λιανικής", series_code="ΠΛ",
        title_en="Retail Credit Receipt", group=DocumentGroup.CREDIT, original_types=_RECEIPTS, requires_original=True,
        is_credit=True, credit_type=None, allows_shipment=False, balance_sign=-1, sales_sign=-1,
        stock_effect=StockEffect.INCREASE_IF_RETURNED, classification_table="11.4",
        original_mark_element="multipleConnectedMarks",
    ),
    replace(
        _RECEIPT, code="11.5", name="Απόδειξη για λογαριασμό τρίτων", series_code="ΑΛΤ",
        title="Απόδειξη Λιανικής για Λογαριασμό Τρίτων", title_en="Retail Receipt on Behalf of a Third Party",
        stock_effect=StockEffect.NONE,
        classification_table="11.5", default_category="category1_7", default_e3_code="E3_881_002",
    ),
    _QUOTE,
    replace(_QUOTE, code="order", name="Παραγγελία", title="Παραγγελία", title_en="Sales Order", series_code="ΠΑΡ"),
    _PURCHASE,
    replace(
        _PURCHASE, code="expense", name="Έξοδο", title="Δαπάνη", title_en="Expense", series_code="ΕΞ",
        counterparty=CounterpartyRule.OPTIONAL, stock_effect=StockEffect.NONE,
        default_category="category2_4", default_e3_code="E3_585_016",
    ),
    replace(
        _PURCHASE, code="purchase_credit", name="Πιστωτικό προμηθευτή", title="Πιστωτικό Προμηθευτή",
        title_en="Supplier Credit Note", series_code="ΠΠ", original_types=("purchase", "expense"), is_credit=True,
        credit_type=None, balance_sign=1, purchases_sign=-1, stock_effect=StockEffect.DECREASE_IF_RETURNED,
    ),
)
# fmt: on

DOCUMENT_TYPES: dict[str, DocumentType] = {row.code: row for row in _ROWS}
