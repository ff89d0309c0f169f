"""The electronic invoicing provider: its interface, the myDATA XML and the HTTP adapter. No module imports a model."""
