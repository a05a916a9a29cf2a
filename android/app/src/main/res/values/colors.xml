<?xml version="1.0" encoding="utf-8"?>
<!-- From src/shared/theme/colors.ts. -->
<resources>
  <color name="page">#092B24</color>
  <color name="page_center">#144736</color>
  <color name="accent">#067565</color>
</resources>
