"""Trade through two API processes and two workers while they, Redis and PostgreSQL are killed, then verify."""

import argparse
import os
import sys
from contextlib import ExitStack

import django

from faults.infrastructure import DATABASE_URL, REDIS_URL, create_redis, run_postgres

parser = argparse.ArgumentParser(prog="npm run test:faults --", description=__doc__)
parser.add_argument("--documents", type=int, default=5000)
parser.add_argument("--seed", type=int, default=1)
arguments = parser.parse_args()

os.environ.update(DATABASE_URL=DATABASE_URL, REDIS_URL=REDIS_URL)
with ExitStack() as exit_stack:
    postgres = exit_stack.enter_context(run_postgres())
    redis = exit_stack.enter_context(create_redis())
    django.setup()

    from faults.run import run_faults

    violations = run_faults(postgres=postgres, redis=redis, document_count=arguments.documents, seed=arguments.seed)

for violation in violations[:50]:
    print(f"DAMAGE: {violation}")
print(f"{len(violations)} violations found.")
sys.exit(1 if violations else 0)
