<resources>
    <string name="widget_name">今日の進捗</string>
    <string name="widget_description">今日の目標の達成状況をひと目で確認できます。</string>
</resources>
