<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="accent">#4FE0B5</color>
</resources>
