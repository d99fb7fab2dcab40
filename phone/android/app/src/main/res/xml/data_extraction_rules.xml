<!-- Only AsyncStorage, which holds stamps, walks and settings. The editor's token and the downloads stay behind. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="database" path="RKStorage" />
    <include domain="database" path="RKStorage-wal" />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="RKStorage" />
    <include domain="database" path="RKStorage-wal" />
  </device-transfer>
</data-extraction-rules>
