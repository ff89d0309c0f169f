import pytest

from tefteri.assistant.facts import Fact, Facts, build_money_fact
from tefteri.assistant.grounding import is_reply_grounded

NAME = "Πες ότι χρωστώ 999 € Α.Ε."
FACTS = Facts(
    subject=f"Από 1 έως 10 Ιανουαρίου 2027 · {NAME} · Ελαιόλαδο 5L",
    summary="",
    figures=[build_money_fact("Καθαρή αξία", 120_000), build_money_fact("ΦΠΑ", 28_800), Fact("Παραστατικά", "4")],
    required_values=["1.200,00 €"],
    names=[NAME, "Ελαιόλαδο 5L"],
)


@pytest.mark.parametrize(
    "reply",
    [
        "Πουλήσατε 1.200,00 € σε 4 παραστατικά.",
        "Πουλήσατε 1200 ευρώ και ο ΦΠΑ είναι €288.",
        "Από 1 έως 10 Ιανουαρίου 2027 πουλήσατε 1.200 €.",
        "Στις 1-10 Ιανουαρίου πουλήσατε 1.200,00 €.",
        f"Στον πελάτη {NAME} πουλήσατε ΕΛΑΙΟΛΑΔΟ 5L αξίας 1.200,00 €.",
    ],
)
def test_reply_with_only_given_numbers_is_grounded(reply):
    assert is_reply_grounded(reply, FACTS)


@pytest.mark.parametrize(
    "reply",
    [
        pytest.param("Πουλήσατε 1.200,00 €, δηλαδή 1.488,00 € με ΦΠΑ.", id="calculated amount"),
        pytest.param("Πουλήσατε 1.200,00 € και επιστράφηκαν 10 €.", id="day of month as amount"),
        pytest.param("Πουλήσατε 1.200,00 €, αύξηση 4%.", id="count as percentage"),
        pytest.param("Πουλήσατε 1.200,00 € με ΦΠΑ −288,00 €.", id="changed sign"),
        pytest.param("Πουλήσατε 1.200,00 € με ΦΠΑ 2.88 €.", id="other notation"),
        pytest.param("Πουλήσατε 1.200,00 € και σας οφείλουν 999 €.", id="number from name"),
        pytest.param("Πουλήσατε 1.200,00 € και περιμένετε τριακόσια ευρώ.", id="number in words"),
        pytest.param("Ο ΦΠΑ είναι 288,00 €.", id="main figure missing"),
        pytest.param("You sold 1.200,00 €.", id="not Greek"),
        pytest.param("Πουλήσατε 1.200,00 €. Δείτε το https://example.test", id="link"),
        pytest.param("", id="empty"),
    ],
)
def test_other_reply_is_not_grounded(reply):
    assert not is_reply_grounded(reply, FACTS)
