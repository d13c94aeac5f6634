<resources>
    <bool name="light_page">false</bool>
</resources>
