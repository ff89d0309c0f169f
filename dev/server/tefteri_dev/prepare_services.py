"""Check that PostgreSQL and Redis answer, and create the database of DATABASE_URL if it is absent."""

import argparse
import os
import sys

import psycopg
import redis
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict


def create_database(database_url: str, *, should_reset: bool) -> None:
    database_name = str(conninfo_to_dict(database_url)["dbname"])
    identifier = sql.Identifier(database_name)
    with psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5) as connection:
        if should_reset:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone() is None:
            # pg_trgm finds Greek text only under a UTF-8 ctype.
            statement = "CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8' LC_COLLATE 'C' LC_CTYPE 'C.UTF-8'"
            connection.execute(sql.SQL(statement).format(identifier))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    arguments = parser.parse_args()
    try:
        redis.Redis.from_url(os.environ["REDIS_URL"], socket_connect_timeout=5).ping()
    except redis.RedisError as error:
        sys.exit(f"Redis does not answer. Start it, or set REDIS_URL. ({error})")
    try:
        create_database(os.environ["DATABASE_URL"], should_reset=arguments.reset)
    except psycopg.Error as error:
        sys.exit(f"Cannot use PostgreSQL. Start it, or set DATABASE_URL. ({str(error).splitlines()[0]})")


if __name__ == "__main__":
    main()
