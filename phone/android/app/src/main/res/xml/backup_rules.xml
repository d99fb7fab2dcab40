<!-- Android 11 and older. See data_extraction_rules.xml. -->
<full-backup-content>
  <include domain="database" path="RKStorage" />
  <include domain="database" path="RKStorage-wal" />
</full-backup-content>
