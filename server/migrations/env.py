from alembic import context

import eavelight.app  # noqa: F401  Registers every model.
from eavelight.core.database import create_database_engine
from eavelight.core.models import Base
from eavelight.core.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
