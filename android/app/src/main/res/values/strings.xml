<resources>
    <string name="app_name">Saved Places</string>
    <string name="share_empty">Nothing to save. Share a link, or text with a link in it.</string>
    <string name="share_failed">The link was not saved. Free some storage and share it again.</string>
</resources>
