"""Proposes what a bank movement pays. A person confirms every proposal."""
