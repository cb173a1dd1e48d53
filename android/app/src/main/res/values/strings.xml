<resources>
    <string name="app_name">Bladetime</string>
</resources>
