"""The A4 PDF of a document, and sending it by email."""
