<!-- Generated from src/theme by "npm run generate:icons". -->
<resources>
    <color name="app_accent">#2F6F3A</color>
    <color name="app_background">#F4F6F3</color>
</resources>
