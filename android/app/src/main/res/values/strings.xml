<resources>
  <string name="app_name">Rootkin</string>
</resources>