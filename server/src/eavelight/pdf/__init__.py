"""The proposal, invoice and receipt as PDF files."""
