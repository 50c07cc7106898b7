"""The diagnostics behind `slotline check`."""
