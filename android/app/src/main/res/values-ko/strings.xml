<resources>
    <string name="widget_name">오늘의 진행 상황</string>
    <string name="widget_description">오늘의 목표까지 얼마나 남았는지 확인하세요.</string>
</resources>
