<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Photos stay out of the cloud backup: above its 25 MB quota nothing is
     backed up, the database included. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="database" path="rootkin.db" />
    <include domain="database" path="rootkin.db-journal" />
    <include domain="database" path="rootkin.db-wal" />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="rootkin.db" />
    <include domain="database" path="rootkin.db-journal" />
    <include domain="database" path="rootkin.db-wal" />
    <include domain="file" path="photos" />
    <include domain="file" path="restore" />
  </device-transfer>
</data-extraction-rules>
