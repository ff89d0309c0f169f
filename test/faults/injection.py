"""Injects one fault after another until it is told to stop."""

import random
import threading
import time
from collections import Counter
from collections.abc import Callable, Sequence
from functools import partial

import httpx

from harness.processes import CARD_GATEWAY_URL, PROVIDER_URL, Service

FAULT_DURATION_SECONDS = 1.5
FAULT_INTERVAL_SECONDS = 3


def restart_service(service: Service) -> None:
    service.kill_process()
    time.sleep(FAULT_DURATION_SECONDS)
    service.start_process()


def switch_mode(url: str, faulty_mode: str, normal_mode: str) -> None:
    httpx.put(f"{url}/mode", json={"mode": faulty_mode}).raise_for_status()
    time.sleep(FAULT_DURATION_SECONDS)
    httpx.put(f"{url}/mode", json={"mode": normal_mode}).raise_for_status()


def inject_faults(services: Sequence[Service], *, stop_event: threading.Event, seed: int) -> Counter[str]:
    """Go through every fault in shuffled rounds. Return how often each was injected."""
    faults: dict[str, Callable[[], None]] = {
        **{f"kill {service.name}": partial(restart_service, service) for service in services},
        "provider offline": partial(switch_mode, PROVIDER_URL, "offline", "accept"),
        "provider timeout_after_accept": partial(switch_mode, PROVIDER_URL, "timeout_after_accept", "accept"),
        "card timeout_after_approve": partial(switch_mode, CARD_GATEWAY_URL, "timeout_after_approve", "approve"),
        "card decline": partial(switch_mode, CARD_GATEWAY_URL, "decline", "approve"),
    }
    generator = random.Random(seed)
    fault_counts: Counter[str] = Counter()
    while True:
        for name in generator.sample(sorted(faults), len(faults)):
            if stop_event.wait(FAULT_INTERVAL_SECONDS):
                return fault_counts
            faults[name]()
            fault_counts[name] += 1
