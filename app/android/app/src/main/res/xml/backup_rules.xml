<!-- For Android 11 and earlier. Lists the same files as data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="file" path="hockey-stats.sqlite" />
    <include domain="file" path="hockey-stats.sqlite-wal" />
    <include domain="file" path="hockey-stats.sqlite-shm" />
</full-backup-content>
