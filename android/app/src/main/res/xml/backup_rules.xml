<?xml version="1.0" encoding="utf-8"?>
<!-- Android 7 and 8, which have no separate rules for a device transfer. -->
<full-backup-content>
  <include domain="database" path="rootkin.db" />
  <include domain="database" path="rootkin.db-journal" />
  <include domain="database" path="rootkin.db-wal" />
</full-backup-content>
