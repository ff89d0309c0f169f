from collections.abc import Sequence
from dataclasses import asdict, replace
from datetime import date, timedelta
from functools import cache
from typing import Any
from uuid import UUID

from django.utils import timezone

from tefteri.assistant.indexing import index_pending_names
from tefteri.assistant.models import AnswerStatus, AssistantMessage, AssistantQuery
from tefteri.assistant.parsing.parser import ParsedQuestion, build_arguments, parse_question
from tefteri.assistant.parsing.period_expressions import TimeExpression
from tefteri.assistant.parsing.records import Record, RecordIndex
from tefteri.assistant.queries.periodic import apply_default_period
from tefteri.assistant.replies import MAX_CHOICE_COUNT, build_reply
from tefteri.assistant.selectors import get_messages, get_visible_names
from tefteri.companies.models import Membership
from tefteri.companies.records import create_idempotently
from tefteri.core.errors import NotFoundError
from tefteri.core.time import get_today
from tefteri.reports.periods import Period

FOLLOW_UP_TIMEOUT = timedelta(minutes=30)


def serialize_question(question: ParsedQuestion) -> dict[str, Any]:
    return asdict(replace(question, choices=question.choices[:MAX_CHOICE_COUNT]))


def deserialize_question(data: dict[str, Any]) -> ParsedQuestion:
    converted: dict[str, Any] = {name: Record(*data[name]) for name in ("contact", "product") if data[name]}
    converted["choices"] = tuple(Record(*choice) for choice in data["choices"])
    if expression := data["time_expression"]:
        period = Period(**{name: date.fromisoformat(text) for name, text in expression["period"].items()})
        converted["time_expression"] = TimeExpression(period, expression["unit"], expression["cycle"])
    return ParsedQuestion(**data | converted)


def get_previous_question(membership: Membership) -> ParsedQuestion | None:
    recent_messages = get_messages(membership).filter(created_at__gte=timezone.now() - FOLLOW_UP_TIMEOUT)
    data = recent_messages.values_list("parsed_question", flat=True).first()
    return deserialize_question(data) if data and data["query"] != AssistantQuery.UNSUPPORTED else None


def load_record_index(membership: Membership) -> RecordIndex:
    names = get_visible_names(membership)
    index_pending_names(names)
    return RecordIndex(names)


def build_reply_fields(membership: Membership, text: str, question: ParsedQuestion) -> dict[str, Any]:
    reply = build_reply(membership=membership, text=text, question=question)
    return {**asdict(reply), "choices": [record._asdict() for record in reply.choices]}


def retry_message(message: AssistantMessage, membership: Membership) -> AssistantMessage:
    fields = build_reply_fields(membership, message.question, deserialize_question(message.parsed_question))
    for name, value in fields.items():
        setattr(message, name, value)
    # An UPDATE of no rows is harmless, whereas save() would fail if the history was cleared meanwhile.
    AssistantMessage.objects.filter(id=message.id).update(**fields)
    return message


def ask_question(
    *, membership: Membership, text: str, message_id: UUID | None = None, record_ids: Sequence[UUID] = ()
) -> AssistantMessage:
    """Answer `text` and add it to the history.

    A repeated `message_id` returns the first answer, after asking the model again if it was unavailable. No
    transaction is open while the model is called.
    """
    if message_id and (message := get_messages(membership).filter(id=message_id).first()):
        return retry_message(message, membership) if message.status == AnswerStatus.UNAVAILABLE else message

    load_index = cache(lambda: load_record_index(membership))
    selected_ids = [str(record_id) for record_id in record_ids]
    selected_records = load_index().get_records(selected_ids) if selected_ids else {}
    if len(selected_records) != len(set(selected_ids)):
        raise NotFoundError(field="record_ids")
    asked_question = parse_question(
        text,
        load_index=load_index,
        today=get_today(),
        previous=get_previous_question(membership),
        selected_ids=selected_ids,
    )
    question = apply_default_period(asked_question, membership.company)
    fields = build_reply_fields(membership, text, question)

    def create_message(new_id: UUID) -> AssistantMessage:
        return AssistantMessage.objects.create(
            id=new_id,
            company=membership.company,
            membership=membership,
            role=membership.role,
            question=text,
            selected_records=[selected_records[record_id]._asdict() for record_id in selected_ids],
            parsed_question=serialize_question(question),
            query=question.query,
            arguments=build_arguments(asked_question),
            **fields,
        )

    message = create_idempotently(
        AssistantMessage, company=membership.company, record_id=message_id, create=create_message
    )
    if (message.membership_id, message.role) != (membership.id, membership.role):
        raise NotFoundError(field="id")
    return message


def clear_history(*, membership: Membership) -> None:
    AssistantMessage.objects.filter(membership=membership).delete()
