"""HTTP code that the API and the HTML pages share."""
