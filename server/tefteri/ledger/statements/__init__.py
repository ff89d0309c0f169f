"""The contact statement (καρτέλα): its figures, files and emails."""
