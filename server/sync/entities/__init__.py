"""What `/changes` does with each kind of row. `table.py` lists them."""
