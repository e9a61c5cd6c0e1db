<resources>
    <string name="app_name">Farperch</string>
</resources>
