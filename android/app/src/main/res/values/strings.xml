<resources>
    <string name="app_name" translatable="false">Tallybell</string>
    <string name="widget_name">Today’s progress</string>
    <string name="widget_description">See how close you are to today’s goals.</string>
</resources>
