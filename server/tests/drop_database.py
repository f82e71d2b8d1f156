"""`python -m tests.drop_database` drops the test database that DATABASE_URL names."""

import os

from tests.support.databases import drop_database

if __name__ == "__main__":
    drop_database(os.environ["DATABASE_URL"])
