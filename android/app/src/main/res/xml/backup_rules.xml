<!-- Android 11 and earlier. Only what is listed is taken. -->
<full-backup-content>
    <include domain="file" path="library" />
    <include domain="file" path="shares" />
</full-backup-content>
