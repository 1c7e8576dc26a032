from sqlalchemy import event


def count_statements(engine, action):
    """Return the number of SQL statements that `engine` runs during `action`."""
    statements = []

    def add_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", add_statement)
    action()
    event.remove(engine, "before_cursor_execute", add_statement)
    return len(statements)


def count_queries(company, path, **params):
    """Return the number of SQL statements that the admin's GET request for `path` runs."""

    def send_request():
        company.admin.send("GET", path, params=params or None).raise_for_status()

    return count_statements(company.runtime.engine, send_request)
