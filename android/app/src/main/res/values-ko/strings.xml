<resources>
    <string name="app_name">다써</string>
</resources>
