"""The pages that anybody can open in a browser. They set no cookie and sign nobody in."""
