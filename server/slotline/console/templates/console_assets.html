<link rel="stylesheet" href="{{ root_url(asset_path('console.css')) }}">
<script src="{{ root_url(asset_path('console.js')) }}" defer></script>
