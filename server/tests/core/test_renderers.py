import json

from tefteri.core.renderers import OrjsonRenderer


def test_integer_past_64_bits_is_rendered_exactly():
    assert json.loads(OrjsonRenderer().render({"total_cents": 2**64 + 1})) == {"total_cents": 2**64 + 1}
