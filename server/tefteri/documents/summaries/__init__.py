"""Projections of the posted documents, which reports read instead of the documents themselves."""
