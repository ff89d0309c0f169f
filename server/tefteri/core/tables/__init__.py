"""The table reader of every importer.

`files` turns a CSV or XLSX file into rows, `columns` recognizes headers, `values` parses cells,
`reader.read_table` runs the three, and `serializers` defines the options and the preview of the API.
"""
