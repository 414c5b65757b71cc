<resources>
    <string name="app_name">行きたいメモ</string>
    <string name="share_empty">保存できる内容がありません。リンクか、リンクを含むテキストを共有してください。</string>
    <string name="share_failed">保存できませんでした。空き容量を確保して、もう一度共有してください。</string>
</resources>
