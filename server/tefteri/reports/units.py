from tefteri.tax.codes import MEASUREMENT_UNITS


def get_unit_name(unit: int, unit_name: str) -> str:
    """Return the user's own name for the unit, or else its symbol."""
    return unit_name or MEASUREMENT_UNITS[unit].symbol
