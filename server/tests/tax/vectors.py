import json
from pathlib import Path

import pytest

VECTOR_DIRECTORY = Path(__file__).resolve().parents[3] / "test" / "vectors"


def parametrize_vectors(file_stem):
    """Run a test once for each row of `test/vectors/<file_stem>.json`, which the app's tests also run."""
    vectors = json.loads((VECTOR_DIRECTORY / f"{file_stem}.json").read_text(encoding="utf-8"))
    return pytest.mark.parametrize("vector", vectors, ids=[vector.get("name") for vector in vectors])
