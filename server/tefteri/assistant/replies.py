"""Builds the reply to a parsed question."""

import logging
from dataclasses import dataclass, field

from django.core.exceptions import ObjectDoesNotExist

from tefteri.assistant.answers import Link
from tefteri.assistant.facts import Fact, Facts
from tefteri.assistant.grounding import is_reply_grounded
from tefteri.assistant.language_model import ModelUnavailableError, get_language_model
from tefteri.assistant.models import AnswerStatus, AssistantQuery
from tefteri.assistant.parsing.parser import ParsedQuestion
from tefteri.assistant.parsing.records import Record
from tefteri.assistant.queries import QUERIES
from tefteri.catalog.models import Product
from tefteri.companies.models import Membership
from tefteri.contacts.models import Contact

logger = logging.getLogger(__name__)

MAX_CHOICE_COUNT = 8
NO_DATA_TEXT = "Δεν υπάρχουν δεδομένα."
UNAVAILABLE_TEXT = "Ο βοηθός δεν είναι διαθέσιμος αυτή τη στιγμή. Δείτε τα στοιχεία παρακάτω."


@dataclass(frozen=True)
class Reply:
    status: AnswerStatus
    text: str
    subject: str = ""
    facts: list[Fact] = field(default_factory=list)
    link: Link | None = None
    choices: list[Record] = field(default_factory=list)


def describe_topics(role: str) -> str:
    *topics, last_topic = [query.topic for query in QUERIES.values() if role in query.roles]
    return f"Μπορείτε να με ρωτήσετε για {', '.join(topics)}{' και ' if topics else ''}{last_topic}."


def build_choice_reply(records: tuple[Record, ...]) -> Reply:
    text = "Το όνομα ταιριάζει σε περισσότερες από μία εγγραφές. Ποια εννοείτε;"
    if len(records) > MAX_CHOICE_COUNT:
        text = f"Το όνομα ταιριάζει σε {len(records)} εγγραφές. Διαλέξτε μία ή ρωτήστε ξανά με ολόκληρο το όνομα."
    choices = sorted(records, key=lambda record: (len(record.name.split()), record.name))[:MAX_CHOICE_COUNT]
    return Reply(AnswerStatus.NEEDS_CHOICE, text, choices=choices)


def build_missing_record_reply(membership: Membership, question: ParsedQuestion) -> Reply:
    if question.query == AssistantQuery.CONTACT_BALANCE:
        if not Contact.objects.filter(company=membership.company).exists():
            return Reply(AnswerStatus.NO_DATA, f"{NO_DATA_TEXT} Δεν έχετε ακόμη επαφές.")
        text = "Δεν βρήκα πελάτη ή προμηθευτή με αυτό το όνομα. Γράψτε το όπως είναι στις επαφές σας."
        return Reply(AnswerStatus.RECORD_MISSING, text, link=Link("Επαφές", "/contacts"))
    if not Product.objects.filter(company=membership.company).exists():
        return Reply(AnswerStatus.NO_DATA, f"{NO_DATA_TEXT} Δεν έχετε ακόμη είδη.")
    text = "Δεν βρήκα ποιο είδος εννοείτε. Γράψτε το όνομα ή τον κωδικό του."
    return Reply(AnswerStatus.RECORD_MISSING, text, link=Link("Είδη", "/products"))


def request_model_text(text: str, facts: Facts) -> tuple[AnswerStatus, str]:
    try:
        reply = get_language_model().answer_question(text, facts)
    except ModelUnavailableError as error:
        logger.warning("The language model is unavailable: %s", error)
        return AnswerStatus.UNAVAILABLE, UNAVAILABLE_TEXT
    if not is_reply_grounded(reply, facts):
        logger.warning("A reply of the language model failed the grounding check and was replaced.")
        return AnswerStatus.ANSWERED, facts.summary
    return AnswerStatus.ANSWERED, reply


def build_reply(*, membership: Membership, text: str, question: ParsedQuestion) -> Reply:
    query = QUERIES.get(question.query)
    if query is None:
        return Reply(AnswerStatus.UNSUPPORTED, f"Δεν μπορώ να απαντήσω σε αυτό. {describe_topics(membership.role)}")
    if membership.role not in query.roles:
        refusal = "Ο ρόλος σας δεν έχει πρόσβαση σε αυτά τα στοιχεία."
        return Reply(AnswerStatus.FORBIDDEN, f"{refusal} {describe_topics(membership.role)}")
    if question.choices:
        return build_choice_reply(question.choices)
    if question.is_record_missing:
        return build_missing_record_reply(membership, question)
    try:
        answer = query.run(membership, question)
    except ObjectDoesNotExist:
        # A follow-up can inherit a record that was deleted since.
        return build_missing_record_reply(membership, question)

    facts = answer.facts
    if not facts.figures:
        return Reply(AnswerStatus.NO_DATA, f"{NO_DATA_TEXT} {facts.summary}", facts.subject, link=answer.link)
    return Reply(*request_model_text(text, facts), facts.subject, facts.figures, answer.link)
