<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11: the same rules as xml/data_extraction_rules.xml. -->
<full-backup-content>
  <include domain="database" path="rootkin.db" />
  <include domain="database" path="rootkin.db-journal" />
  <include domain="database" path="rootkin.db-wal" />
  <include domain="file" path="photos" requireFlags="deviceToDeviceTransfer" />
  <include domain="file" path="restore" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
