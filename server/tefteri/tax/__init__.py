"""myDATA code tables and money arithmetic. No module here performs I/O or imports a model."""
