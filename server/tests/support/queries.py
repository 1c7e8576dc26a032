from sqlalchemy import event


def count_queries(company, path, **params):
    """Return the number of SQL statements that the admin's GET request for `path` runs."""
    statements = []

    def add_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(company.runtime.engine, "before_cursor_execute", add_statement)
    company.admin.send("GET", path, params=params or None).raise_for_status()
    event.remove(company.runtime.engine, "before_cursor_execute", add_statement)
    return len(statements)
