<!--
    For Android 12 and later. Every file that is not included is excluded, among them the keychain's
    datastore/RN_KEYCHAIN.preferences_pb, which another phone could not decrypt.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="hockey-stats.sqlite" />
        <include domain="file" path="hockey-stats.sqlite-wal" />
        <include domain="file" path="hockey-stats.sqlite-shm" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="hockey-stats.sqlite" />
        <include domain="file" path="hockey-stats.sqlite-wal" />
        <include domain="file" path="hockey-stats.sqlite-shm" />
    </device-transfer>
</data-extraction-rules>
