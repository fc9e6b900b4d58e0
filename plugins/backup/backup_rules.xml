<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Naming the databases leaves everything else out. -->
<full-backup-content>
  <include domain="database" path="." />
</full-backup-content>
