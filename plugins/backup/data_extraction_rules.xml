<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Naming the databases leaves everything else out. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="database" path="." />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="." />
  </device-transfer>
</data-extraction-rules>
