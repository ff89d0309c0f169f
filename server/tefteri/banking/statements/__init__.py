"""Import of bank statement files."""
