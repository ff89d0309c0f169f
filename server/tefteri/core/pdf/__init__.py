"""A4 PDF building blocks on reportlab. Every block takes plain text, never markup."""
