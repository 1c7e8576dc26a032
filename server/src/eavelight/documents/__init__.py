"""What estimates and invoices have in common: line items, totals, tax and their references."""
